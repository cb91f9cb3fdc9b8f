export const discardFile = (uri: string) => URL.revokeObjectURL(uri);
