/** On the web, public/index.html gives each language its font and line breaks. */
export const useScript = () => undefined;
