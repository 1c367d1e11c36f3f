export function sendBody(response, contentType, body) {
  response.writeHead(200, {
    'Content-Length': Buffer.byteLength(body),
    'Content-Type': contentType,
  });
  response.end(body);
}

const FAILURE_RESPONDERS = {
  serverError: response => response.writeHead(500).end(),
  timeout: () => {},
  offline: response => response.destroy(),
  html: response =>
    sendBody(
      response,
      'text/html',
      '<!DOCTYPE html><html><body><h1>Sign in to this network</h1></body></html>',
    ),
};

/**
 * Returns a request handler that answers with the responder named by the
 * `outcome` query parameter: one of `responders`, or a network failure.
 */
export function createOutcomeHandler(responders) {
  const respondersByOutcome = new Map(
    Object.entries({ ...FAILURE_RESPONDERS, ...responders }),
  );
  return (request, response) => {
    const query = new URLSearchParams(request.url.split('?')[1]);
    const respond = respondersByOutcome.get(query.get('outcome'));
    if (respond) {
      respond(response);
    } else {
      response.writeHead(400).end('Unknown value of the "outcome" parameter.');
    }
  };
}
