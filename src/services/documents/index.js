export const createDocumentsServices = () => ({});
