export const createDocumentsFakes = () => ({});
