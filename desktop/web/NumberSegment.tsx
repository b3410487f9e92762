import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { SyntheticEvent } from 'react';
import { Icon } from '../../src/components/Icon';
import { padToTwoDigits } from '../../src/domain/clockDigits';

const KEY_DIRECTIONS: Record<string, 1 | -1> = { ArrowUp: 1, ArrowDown: -1 };

interface NumberSegmentProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** The hour or the minute: typed, or stepped with the arrows, which wrap around. */
export function NumberSegment({ label, value, min, max, step, onChange }: NumberSegmentProps) {
  const [typedDigits, setTypedDigits] = useState<string | null>(null);

  const stepValue = (direction: 1 | -1) => {
    const roundToStep = direction === 1 ? Math.floor : Math.ceil;
    const steppedValue = (roundToStep(value / step) + direction) * step;
    const valueCount = max - min + 1;
    setTypedDigits(null);
    onChange(min + ((steppedValue - min + valueCount) % valueCount));
  };
  // As in a system time field, digits replace the value wherever the caret is.
  const handleTyping = ({ nativeEvent }: SyntheticEvent) => {
    const newDigits = nativeEvent instanceof InputEvent ? (nativeEvent.data ?? '') : '';
    if (!/^\d+$/.test(newDigits)) return;
    const continuedDigits = typedDigits?.length === 1 ? typedDigits + newDigits : newDigits;
    const digits = Number(continuedDigits) <= max ? continuedDigits : newDigits.slice(-1);
    setTypedDigits(digits);
    if (Number(digits) >= min) onChange(Number(digits));
  };
  // The keyboard and screen readers step the field itself, so the buttons are for the pointer.
  const renderStepButton = (direction: 1 | -1) => (
    <button type="button" aria-hidden tabIndex={-1} onClick={() => stepValue(direction)}>
      <Icon icon={direction === 1 ? ChevronUp : ChevronDown} color="accentStrong" />
    </button>
  );

  return (
    <div className="number-segment">
      {renderStepButton(1)}
      <input
        role="spinbutton"
        inputMode="numeric"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        value={typedDigits ?? padToTwoDigits(value)}
        onFocus={(event) => event.target.select()}
        onBlur={() => setTypedDigits(null)}
        onChange={handleTyping}
        onKeyDown={(event) => {
          const direction = KEY_DIRECTIONS[event.key];
          if (!direction) return;
          event.preventDefault();
          stepValue(direction);
        }}
      />
      {renderStepButton(-1)}
    </div>
  );
}
