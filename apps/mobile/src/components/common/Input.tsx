import type { Ref } from "react";

import {
  Platform,
  Text,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
  View,
} from "react-native";

import { useColors } from "../../theme/Theme";
import { type Typeface, scaleLimit, typefaceClasses } from "./Text";

export type InputProps = Omit<TextInputProps, "onSubmitEditing"> &
  Typeface & { label: string; onSubmitEditing?(): void; ref?: Ref<TextInput> };

/** Bare editable text. With `multiline` it grows with what is typed. */
export function Input({ label, size, weight, tone, className = "", ...props }: InputProps) {
  const text = `${typefaceClasses({ size, weight, tone })} min-h-11 px-0 py-2.5`;
  // A browser knows no `submitBehavior`.
  const submitOnEnter = (event: TextInputKeyPressEvent) => {
    if (Platform.OS !== "web" || event.nativeEvent.key !== "Enter") return;
    event.preventDefault();
    props.onSubmitEditing?.();
  };
  const input = (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      selectionColor={useColors().amber}
      textAlignVertical={props.multiline ? "top" : "center"}
      onKeyPress={props.submitBehavior === "submit" ? submitOnEnter : undefined}
      scrollEnabled={!props.multiline}
      className={`${text} web:outline-none web:placeholder-shown:text-muted ${props.multiline ? "absolute inset-0 h-full overflow-hidden" : className}`}
      {...scaleLimit(size)}
      {...props}
      // An iPhone has no key that puts the keyboard away, so Return in an empty field does.
      submitBehavior={props.submitBehavior && !props.value ? "blurAndSubmit" : props.submitBehavior}
    />
  );
  if (!props.multiline) return input;
  return (
    <View className={className}>
      {/* An unseen copy of the text gives the field its height, the same way on every platform. */}
      <Text aria-hidden className={`${text} opacity-0 web:invisible`} {...scaleLimit(size)}>
        {`${props.value || props.placeholder || ""}\u200b`}
      </Text>
      {input}
    </View>
  );
}
