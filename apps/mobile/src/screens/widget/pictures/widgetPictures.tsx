import { useTranslator } from "../../../hooks/useTranslator";
import { At, Badge, Box, Glyph, Ring, Words } from "./shapes";

function TodayCard({ width, hasCamera = true }: { width: number; hasCamera?: boolean }) {
  const { t } = useTranslator();
  return (
    <>
      <Box at={[0, 0]} size={[width, 86]} />
      <Words
        at={[12, 25]}
        text={t("common.today")}
        size={14}
        aside={t("today.toDo", { count: 2 })}
      />
      <Badge at={[width - 34, 9]} name={hasCamera ? "camera" : "logo"} size={24} />
      {(["first", "second"] as const).map((example, index) => (
        <At key={example} at={[12, 46 + index * 22]}>
          <Ring at={[6, 0]} />
          <Words at={[18, 4]} text={t(`widgets.example.${example}`)} />
        </At>
      ))}
    </>
  );
}

const HomePicture = ({ iconRadius }: { iconRadius: number }) => (
  <At at={[58, 10]}>
    <TodayCard width={184} />
    {[0, 50, 100, 150].map((x) => (
      <Box key={x} at={[x, 97]} size={[34, 34]} radius={iconRadius} tone="accent" isFaint />
    ))}
  </At>
);

export const IosHomePicture = () => <HomePicture iconRadius={9} />;
export const AndroidHomePicture = () => <HomePicture iconRadius={17} />;

export function LockPicture() {
  const { t } = useTranslator();
  return (
    <>
      <Box at={[45, 12]} size={[210, 126]} radius={20} tone="night" />
      <Words at={[150, 68]} text="9:30" size={44} tone="on-night" isCentred />
      <Words at={[64, 100]} text={t("today.toDo", { count: 2 })} size={13} tone="on-night" />
      <Words at={[64, 115]} text={t("widgets.example.first")} tone="on-night" />
      <Box at={[200, 85]} size={[36, 36]} radius={18} tone="on-night" isFaint />
      <Glyph at={[203, 88]} name="camera" size={30} tone="on-night" />
    </>
  );
}

export const ActivityPicture = () => (
  <>
    <Box at={[95, 12]} size={[110, 28]} tone="night" />
    <Glyph at={[102, 15]} name="logo" size={22} tone="amber" />
    <Words at={[185, 31]} text="2" size={14} tone="amber" />
    <At at={[45, 52]}>
      <TodayCard width={210} />
    </At>
  </>
);

export const NotificationPicture = () => (
  <>
    <Words at={[48, 40]} text="9:30" size={30} />
    <At at={[45, 52]}>
      <TodayCard width={210} hasCamera={false} />
    </At>
  </>
);

export function WatchPicture() {
  const { t } = useTranslator();
  return (
    <>
      <Box at={[118, 4]} size={[64, 142]} radius={10} tone="faint" />
      <Box at={[196, 50]} size={[10, 22]} radius={3} tone="faint" />
      <Box at={[100, 18]} size={[100, 114]} radius={26} tone="night" />
      <Words at={[114, 46]} text={t("common.today")} size={14} tone="amber" />
      {[50, 38, 44].map((width, index) => (
        <At key={width} at={[114, 64 + index * 22]}>
          <Ring at={[6, 0]} tone="amber" />
          <Box at={[20, -3]} size={[width, 6]} radius={3} tone="on-night" />
        </At>
      ))}
    </>
  );
}
