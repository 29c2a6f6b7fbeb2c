import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useServices } from '../../context/ServicesContext';
import {
  MAX_AMOUNT_ML,
  convertFromMl,
  getAmountLimits,
  parseAmount,
  stepAmount,
} from '../../domain/volumes';
import { useWindowLayout } from '../../hooks/useLayout';
import { formatVolume } from '../../localization/formatters';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { InlineError } from '../InlineError';
import { Text } from '../Text';
import { TextInput, getBorderClass } from '../TextField';
import { Touchable } from '../Touchable';
import { AMOUNT_PRESETS, NOMINAL_GLASS } from './amountPresets';

const MAX_TEXT_LENGTH = 7;
const DIGIT_WIDTH = 29;
const MAX_INPUT_WIDTH = 130;

function PresetButton({ preset, unit, isSelected, onPress }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const label = preset.labelKey
    ? t(preset.labelKey)
    : formatVolume(preset.amountMl, unit);
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      layoutClassName="flex-1"
      className={`h-[72px] items-center justify-center gap-1.5 rounded-2xl border-2 ${isSelected ? 'border-accent bg-accentTint' : 'border-border'}`}
    >
      <Icon name={preset.icon} size={20} />
      <Text
        variant={isNarrow ? 'micro' : 'caption'}
        weight="bold"
        maxScale={1.1}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A stepper, typed input and presets for an amount. `amountMl` is null while
 * the typed text is invalid; the error shows once the user leaves the input or
 * the owner sets `isErrorForced`.
 */
export function AmountField({
  amountMl,
  unit,
  minMl,
  presets = AMOUNT_PRESETS[unit],
  isErrorForced = false,
  onChange,
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [initialMl] = useState(amountMl);
  const [typedText, setTypedText] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const formatValue = valueMl =>
    valueMl === null ? '' : String(convertFromMl(valueMl, unit));
  const text = typedText ?? formatValue(amountMl);
  const hasError = amountMl === null && (isErrorForced || !isFocused);

  function handleChangeText(nextText) {
    setTypedText(nextText);
    // Ounces are rounded, so retyping the initial figure must not change it.
    const isUnchanged = nextText === formatValue(initialMl);
    onChange(isUnchanged ? initialMl : parseAmount(nextText, unit, minMl));
  }

  function selectAmount(nextMl) {
    haptics.triggerFeedback('selection');
    setTypedText(null);
    onChange(nextMl);
  }

  const renderStepButton = (icon, direction, isAtLimit) => (
    <IconButton
      icon={icon}
      tone="accent"
      size={52}
      label={t(`common.amount.${icon}`)}
      disabled={isAtLimit}
      onPress={() =>
        selectAmount(stepAmount(amountMl ?? minMl, direction, unit, minMl))
      }
    />
  );

  const isNominalGlass =
    presets.includes(NOMINAL_GLASS) && amountMl === NOMINAL_GLASS.amountMl;
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between pb-1">
        {renderStepButton(
          'subtract',
          -1,
          amountMl !== null && amountMl <= minMl,
        )}
        <View
          className={`flex-row items-end gap-1 border-b-2 ${getBorderClass(hasError, isFocused)}`}
        >
          <TextInput
            label={t('common.amount.label', { unit })}
            value={text}
            weight="extrabold"
            inputMode="decimal"
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            allowFontScaling={false}
            selectTextOnFocus
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={{
              fontSize: TEXT_VARIANTS.total.size - 4,
              height: 60,
              width: Math.min(
                Math.max(text.length, 2) * DIGIT_WIDTH + 4,
                MAX_INPUT_WIDTH,
              ),
              textAlign: 'center',
            }}
          />
          <Text
            variant="heading"
            color="textMuted"
            maxScale={1}
            className="pb-2"
          >
            {unit}
          </Text>
        </View>
        {renderStepButton('add', 1, amountMl === MAX_AMOUNT_ML)}
      </View>
      <InlineError
        message={
          hasError &&
          t('common.amount.error', { ...getAmountLimits(minMl, unit), unit })
        }
      />
      <View
        accessibilityRole="radiogroup"
        aria-label={t('common.amount.presets')}
        className="flex-row gap-2"
      >
        {presets.map(preset => (
          <PresetButton
            key={preset.icon}
            preset={preset}
            unit={unit}
            isSelected={preset.amountMl === amountMl}
            onPress={() => selectAmount(preset.amountMl)}
          />
        ))}
      </View>
      {isNominalGlass && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('common.nominalGlassNote')}
        </Text>
      )}
    </View>
  );
}
