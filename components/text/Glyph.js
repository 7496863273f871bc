import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';

/**
 * A Material icon. Its control carries the label, so screen readers skip it.
 * Write each `name` whole: a browser build keeps only the icons that the code names.
 */
export function Glyph({size = 26, ...props}) {
  return <MaterialIcons aria-hidden size={size} {...props} />;
}
