export const isTouchScreen = () => window.matchMedia('(pointer: coarse)').matches
