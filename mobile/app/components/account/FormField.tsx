import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldErrorMessage } from 'app/components/account/useErrorMessages';
import { IconButton } from 'app/components/common/IconButton';
import { TextField, type TextFieldProps } from 'app/components/common/TextField';
import { useTextInputKey } from 'app/components/common/useTextInputKey';

/** Opens a Latin keyboard that does not alter what is typed. */
export const USERNAME_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
} as const;

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string>;
}

function UncontrolledField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...textFieldProps
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // React Native rewrites the input whenever `defaultValue` changes, which interrupts pinyin and kana composition.
  const [initialValue] = useState<string>(value);

  return (
    <TextField
      ref={ref}
      defaultValue={initialValue}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      errorMessage={useFieldErrorMessage(fieldState.error)}
      {...textFieldProps}
    />
  );
}

/** An uncontrolled `TextField` that reports to react-hook-form. */
export function FormField<Values extends FieldValues>(fieldProps: FormFieldProps<Values>): ReactElement {
  return <UncontrolledField key={useTextInputKey()} {...fieldProps} />;
}

export function UsernameField<Values extends FieldValues>(fieldProps: FormFieldProps<Values>): ReactElement {
  return (
    <FormField
      {...USERNAME_INPUT_PROPS}
      autoComplete="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>(fieldProps: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="secondaryText"
          label={t(isVisible ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
