/** Props for a Pressable that calls `onGrip` once the user has taken hold of it. */
export const useGrip = onGrip => ({onLongPress: onGrip});
