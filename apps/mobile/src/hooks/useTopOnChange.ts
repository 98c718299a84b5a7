import { useEffect, useRef } from "react";

import type { FlashListRef } from "@shopify/flash-list";

/** A ref for a `LongList`, which returns to its top whenever it shows another `subject`. */
export function useTopOnChange<Item>(subject: string | undefined) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (subject !== undefined && list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToTop();
  }, [subject]);
  return list;
}
