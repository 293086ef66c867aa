import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../state/theme';
import type { ColorRole } from '../theme/colors';
import { SHADOWS } from '../theme/metrics';
import { ActionFill } from './ActionFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  primary: { tone: 'on-action', frame: 'overflow-hidden' },
  outline: { tone: 'link', frame: 'border-[1.5px] border-outline' },
  danger: { tone: 'danger', frame: 'border-[1.5px] border-danger' },
  link: { tone: 'link', frame: '' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'primary', icon, busy, disabled, className = '' } = props;
  const { colors } = useTheme();
  const { tone, frame } = KINDS[kind];
  const small = props.small ?? kind === 'link';
  const padding = kind === 'link' ? 'px-1' : small ? 'px-4' : 'px-7';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${small ? 'min-h-11' : 'min-h-[52px]'} ${padding} ${frame} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {kind === 'primary' && <ActionFill />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 19} tone={tone} />
      )}
      <Text variant={small ? 'control' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

const ROUND_KINDS = {
  well: 'bg-well border border-divider',
  floating: 'bg-floating',
  primary: 'overflow-hidden',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  onPress(): void;
  kind?: keyof typeof ROUND_KINDS;
  tone?: ColorRole;
  filled?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, kind = 'well', disabled, className = '' } = props;
  const primary = kind === 'primary';
  const { tone = primary ? 'on-action' : 'strong', filled = primary } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={kind === 'floating' ? SHADOWS.floating : undefined}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${ROUND_KINDS[kind]} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {primary && <ActionFill />}
      <Icon name={icon} tone={tone} filled={filled} />
    </Pressable>
  );
}
