import Check from "lucide-react-native/icons/check";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

/** One of several. Pass `role="checkbox"` where more than one can be chosen. */
export const ChoiceRow = ({ isChosen, children, ...props }: RowProps & { isChosen: boolean }) => (
  <Row role="radio" aria-checked={isChosen} {...props}>
    {children}
    {isChosen && <Icon as={Check} tone="accent" />}
  </Row>
);
