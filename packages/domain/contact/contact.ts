/** `text` is all of it as it is shown, and `target` is what another app is handed. */
export type Contact = {
  kind: "phone" | "address" | "web" | "mail";
  label: string;
  text: string;
  target: string;
};

/** The only addresses that the app opens for something that it has read. */
export function urlOf({ kind, target }: Contact, maps: "apple" | "android"): string {
  const encoded = encodeURIComponent(target);
  return {
    phone: `tel:${target.replace(/[^\d+]/g, "")}`,
    address: maps === "apple" ? `maps://?q=${encoded}` : `geo:0,0?q=${encoded}`,
    web: /^https?:\/\//i.test(target) ? target : `https://${target}`,
    mail: `mailto:${encoded.replace("%40", "@")}`,
  }[kind];
}
