export type Region = {
  /** The device's language and region, such as "de-AT". */
  tag: string;
  uses24Hours: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};
