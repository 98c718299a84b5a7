import { View } from "react-native";

import { FieldError } from "./FieldError";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

/** A boxed input, with its label above and its error below. */
export const Field = ({ error, className = "", ...props }: InputProps & { error?: string }) => (
  <View className={`gap-1 ${className}`}>
    <Text size="detail" tone="muted">
      {props.label}
    </Text>
    <View className={`rounded-md border bg-page px-3 ${error ? "border-danger" : "border-line"}`}>
      <Input {...props} />
    </View>
    <FieldError message={error} />
  </View>
);
