const ICONS = '@react-native-vector-icons/material-design-icons';

/**
 * Metro's resolver for this app. Paper imports the icon package's root, which would add a second copy of the 1.3 MB
 * font that the package's pod and Gradle project already install. Its static entry is the same without the font.
 */
module.exports = (context, name, platform) =>
  context.resolveRequest(context, name === ICONS ? `${ICONS}/static` : name, platform);
