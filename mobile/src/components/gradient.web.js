export const gradient = (image) => ({ backgroundImage: image });
