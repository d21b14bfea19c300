export { toast } from '@/lib/toast';
export { Avatar, Photo } from './Avatar';
export { Badge } from './Badge';
export { Button } from './Button';
export { Card, ListRow } from './Card';
export { Chip, ChipRow } from './Chip';
export { ChoiceField, ChoicesField, Segmented } from './Choice';
export { ConfirmHost, confirm } from './Confirm';
export { DateField, TimeField } from './DateField';
export { EmptyState } from './EmptyState';
export { Field, FieldRow } from './Field';
export { changesIn, submitForm, useIsDirty, useIsSubmitting, useZodForm } from './form';
export {
  FormChoice,
  FormChoices,
  FormDate,
  FormError,
  FormMoney,
  FormNumber,
  FormText,
  FormTime,
  FormToggle,
} from './FormFields';
export { FormSheet } from './FormSheet';
export { Icon, type IconName, IconTile } from './Icon';
export { IconButton } from './IconButton';
export { LiveDot } from './LiveDot';
export { Notice } from './Notice';
export { MoneyField, NumberField } from './NumberField';
export { OfflineBanner } from './OfflineBanner';
export { Pressable } from './Pressable';
export { Pulse } from './Pulse';
export { LoadMore, QueryState } from './QueryState';
export { useIsCramped, useIsWide } from './room';
export { Screen } from './Screen';
export { goBack } from './ScreenHeader';
export { Section } from './Section';
export { Sheet } from './Sheet';
export { ShortList } from './ShortList';
export { SideMenuFrame } from './SideMenuFrame';
export { Skeleton, SkeletonList } from './Skeleton';
export { Stripes } from './Stripes';
export { Surface, type Tone } from './Surface';
export { PinnedText, Text } from './Text';
export { TextField } from './TextField';
export { ToastHost } from './ToastHost';
export { Toggle } from './Toggle';
export { useDiscardPrompt } from './useDiscardPrompt';
export { usePullToRefresh } from './usePullToRefresh';
