export const gradient = (image) => ({ experimental_backgroundImage: image });
