import { Text } from "./Text";

export const FieldError = ({ message }: { message?: string }) =>
  message ? (
    <Text role="alert" size="detail" tone="danger">
      {message}
    </Text>
  ) : null;
