const USUAL_FONT_SIZE = 16;

// Sizes here are pixels, which the browser's text size setting doesn't reach by itself.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useTextScale = () => ({ layout: scale, font: scale });
