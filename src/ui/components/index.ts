export { ActionButton } from './action-button';
export { AppLogo } from './app-logo';
export { Badge, STATUS_ICONS } from './badge';
export { Banner, bannerStyles, ErrorBanner, InlineAction } from './banner';
export { Button, controlStyles, IconButton } from './button';
export { CheckMark } from './check-mark';
export { Chip, ChipGroup, Segmented } from './chip';
export { ChipStrip } from './chip-strip';
export { Collapsible } from './collapsible';
export { useChoice, useConfirm } from './confirm-dialog';
export { Dialog } from './dialog';
export { Field, type ValueProps } from './field';
export { FigureTile, TileRow } from './figure-tile';
export { FormDialog } from './form-dialog';
export {
  FormChipGroup,
  FormSegmented,
  FormStepper,
  FormTextField,
  FormToggle,
  useFieldBinding,
  type BoundProps,
} from './form-fields';
export { DraftNotice, FormError, SubmitButton } from './form-status';
export { Header, HeaderIndicator } from './header';
export { Icon, type IconComponent } from './icon';
export { IncrementalList } from './incremental-list';
export { KeyValue } from './key-value';
export { Column, Columns, layoutStyles, Row } from './layout';
export { ListRow } from './list-row';
export { memoizeControl } from './memoize-control';
export { OrganizationBadge } from './organization-badge';
export { Pane } from './pane';
export { PhoneLink } from './phone-link';
export { PickerSheet } from './picker-sheet';
export { ProgressBar, ProgressDialog } from './progress';
export { QueryScreen } from './query-screen';
export { EmptyState, QueryView } from './query-view';
export { Screen } from './screen';
export { SearchField } from './search-field';
export { SelectField } from './select-field';
export { ShareTextButton } from './share-text-button';
export { Spinner } from './spinner';
export { SplitView, TileColumns } from './split-view';
export { Stepper } from './stepper';
export { StrengthFigure } from './strength-figure';
export { Surface } from './surface';
export { Text } from './text';
export { TextField, type TextFieldProps } from './text-field';
export { TextInput } from './text-input';
export { THEME_ICONS, ThemeSwitchButton } from './theme-switch-button';
export { SectionHeader, Tile } from './tile';
export { Checkbox, Toggle } from './toggle';
export { Touchable } from './touchable';
export { useIsShortWindow } from './use-is-short-window';
export { useScrollProps } from './use-scroll-props';
export { ValueDialog } from './value-dialog';
export { ItemList, VirtualList } from './virtual-list';
