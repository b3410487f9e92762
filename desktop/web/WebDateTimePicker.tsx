import { useEffect, useRef } from 'react';
import type { CSSProperties } from 'react';
import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';
import { useTheme } from '../../src/theme/theme';
import { Calendar } from './Calendar';
import { TimeInput } from './TimeInput';
import './WebDateTimePicker.css';

export function WebDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const { colors, radii, sizes, spacing, typography } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    containerRef.current?.scrollIntoView({ block: 'nearest' });
  }, []);

  const style: CSSProperties & Record<`--${string}`, string> = {
    '--fill': colors.accentStrong,
    '--on-fill': colors.onFill,
    '--tint': colors.accentTint,
    '--on-tint': colors.onTint,
    '--muted': colors.textMuted,
    '--hover': colors.surfacePressed,
    '--target': `${sizes.target}px`,
    '--radius': `${radii.chip}px`,
    '--gap': `${spacing.md}px`,
    color: colors.text,
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
  };
  const Input = mode === 'date' ? Calendar : TimeInput;
  return (
    <div ref={containerRef} className="picker" style={style}>
      <Input value={value} onChange={onChange} />
    </div>
  );
}
