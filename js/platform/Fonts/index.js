/** The files in assets/fonts, which the native projects bundle. */
export const fontFamilies = {regular: 'Inter-Regular', bold: 'Inter-SemiBold'};
