/** `tag` is the language of the screens. The banking app next door follows `deviceTag`. */
export function createMoneyFormats(tag: string, deviceTag: string) {
  // As with dates, each formatter is made once, when first used.
  const formatters = new Map<string | null, Intl.NumberFormat>();

  return {
    /** "1124.60" as "£1,124.60". */
    shown(amount: string, currency: string | null): string {
      const formatter =
        formatters.get(currency) ??
        new Intl.NumberFormat(tag, {
          ...(currency && { style: "currency", currency }),
          minimumFractionDigits: 2,
        });
      formatters.set(currency, formatter);
      return formatter.format(Number(amount));
    },
    /** As it is typed into a bank's form: "1124,60". */
    typed: (amount: string): string =>
      amount.replace(".", (1.5).toLocaleString(deviceTag).includes(",") ? "," : "."),
  };
}

export type MoneyFormats = ReturnType<typeof createMoneyFormats>;
