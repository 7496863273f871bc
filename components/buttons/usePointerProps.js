/** Props that make a browser's controls act as a phone's do. A phone needs none. */
export const usePointerProps = () => null;
