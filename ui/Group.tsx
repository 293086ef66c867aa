import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { haptics } from '../state/haptics';
import { useTheme } from '../state/theme';
import { Card, RowLine } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ROW = 'min-h-[54px] flex-row items-center gap-3 px-4 py-2.5';

interface GroupProps {
  title?: string;
  /** A quiet sentence below the card. */
  note?: string;
  children: ReactNode;
}

/** An overline above a card of rows, with lines between them. */
export function Group({ title, note, children }: GroupProps) {
  return (
    <View className={`gap-2 ${title ? 'mt-1' : ''}`}>
      {title ? (
        <Text role="heading" variant="overline" className="px-1">
          {title}
        </Text>
      ) : null}
      <Card className="p-0">
        <View className="overflow-hidden rounded-card">
          {Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <RowLine />}
                {row}
              </Fragment>
            ))}
        </View>
      </Card>
      {note ? (
        <Text variant="note" className="px-1 pt-0.5">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface RowLabelProps {
  icon?: IconName;
  label: string;
  hint?: string;
  danger?: boolean;
}

function RowLabel({ icon, label, hint, value, danger }: RowLabelProps & { value?: string }) {
  return (
    <>
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'link'} />}
      <View className="flex-1 py-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" tone={danger ? 'danger' : 'strong'} className="max-w-full">
            {label}
          </Text>
          {value ? <Text tone="quiet">{value}</Text> : null}
        </View>
        {hint ? <Text variant="note">{hint}</Text> : null}
      </View>
    </>
  );
}

interface RowProps extends RowLabelProps {
  value?: string;
  onPress?(): void;
  /** False for a row that acts in place instead of opening a page. */
  chevron?: boolean;
  disabled?: boolean;
  /** A control at the right. */
  children?: ReactNode;
}

export function Row({ onPress, chevron = true, disabled, children, ...label }: RowProps) {
  const content = (
    <>
      <RowLabel {...label} />
      {children}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW} active:bg-line ${disabled ? 'opacity-50' : ''}`}
    >
      {content}
      {chevron && <Icon name="chevron-forward" size={17} tone="outline" />}
    </Pressable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...label }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row {...label}>
      <Switch
        aria-label={label.label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.control }}
        thumbColor="white"
        {...Platform.select({ web: { activeThumbColor: 'white' } })}
      />
    </Row>
  );
}

interface TickRowProps extends RowLabelProps {
  /** A radio is one of several; a checkbox stands alone. */
  role?: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
  /** Shown after the tick. */
  children?: ReactNode;
}

export function TickRow({ role = 'radio', checked, onPress, children, ...label }: TickRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      className={`${ROW} active:bg-line`}
    >
      <RowLabel {...label} />
      {role === 'checkbox' ? (
        <CheckMark checked={checked} />
      ) : (
        checked && <Icon name="checkmark" size={22} tone="link" />
      )}
      {children}
    </Pressable>
  );
}

export function CheckMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="checkbox" size={24} tone="control" filled />
  ) : (
    <Icon name="square" size={24} tone="outline" />
  );
}
