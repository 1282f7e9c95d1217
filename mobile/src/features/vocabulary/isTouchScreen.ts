export const isTouchScreen = () => true
