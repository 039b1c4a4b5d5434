export { Button } from './components/Button';
export { Chip } from './components/Chip';
export { Dialog } from './components/Dialog';
export { FieldError } from './components/FieldError';
export { FormScrollView, useRevealOnFocus } from './components/FormScrollView';
export { Icon, iconFontSources, type IconName } from './components/Icon';
export { IconTile } from './components/IconTile';
export { InteractionListenerContext } from './components/InteractionListenerContext';
export { LinkButton } from './components/LinkButton';
export { ListGroup, ListGroupItem } from './components/ListGroup';
export { ListRow } from './components/ListRow';
export { LoadingState } from './components/LoadingState';
export { Notice } from './components/Notice';
export { Panel } from './components/Panel';
export { ListScaffold, ScreenScaffold } from './components/ScreenScaffold';
export { SearchBox } from './components/SearchBox';
export { SectionTitle } from './components/SectionTitle';
export { SegmentedControl } from './components/SegmentedControl';
export { Text } from './components/Text';
export { TextField } from './components/TextField';
export { TextInput } from './components/TextInput';
export { ToastOutlet, ToastProvider } from './components/Toast';
export { Toggle } from './components/Toggle';
export {
  getActivationProps,
  MAX_PRESS_DISTANCE,
  TolerantTouchable,
} from './components/TolerantTouchable';
export { Touchable } from './components/Touchable';
export { useAnnouncement } from './components/useAnnouncement';
export { useInputBorder } from './components/useInputBorder';
export { ColorProvider, createStyleHook, useColors } from './themes/ColorProvider';
export { DISABLED_OPACITY, radii, sizes, spacing } from './tokens/dimensions';
export { durations, useMotionPreference } from './tokens/motion';
export { chartTints, tints, type Tint } from './tokens/palette';
export { fontFamilies, textFontSources } from './tokens/typography';
