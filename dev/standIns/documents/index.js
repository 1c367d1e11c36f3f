export const createDocumentsStandIns = () => ({});
