import { useTranslator } from "../../../hooks/useTranslator";
import { At, Badge, Box, Glyph, Words } from "./shapes";

export function ControlPicture() {
  const { t } = useTranslator();
  return (
    <>
      <Box at={[40, 36]} size={[10, 24]} radius={3} tone="amber" />
      <Box at={[45, 12]} size={[210, 126]} radius={20} tone="night" />
      {[61, 108, 155, 202].map((x) => (
        <Box key={x} at={[x, 29]} size={[38, 38]} radius={19} tone="on-night" isFaint />
      ))}
      <Box at={[61, 78]} size={[179, 44]} radius={22} tone="on-night" isFaint />
      <Badge at={[66, 83]} name="camera" size={34} />
      <Words at={[108, 104]} text={t("widgets.camera")} size={12} tone="on-night" />
    </>
  );
}

export function TilePicture() {
  const { t } = useTranslator();
  return (
    <>
      <Box at={[25, 12]} size={[250, 126]} radius={20} tone="night" />
      <Box at={[39, 27]} size={[146, 44]} radius={22} tone="amber" />
      <Glyph at={[45, 34]} name="camera" size={30} />
      <Words at={[77, 53]} text={t("widgets.camera")} tone="on-amber" />
      <Box at={[193, 27]} size={[68, 44]} radius={22} tone="on-night" isFaint />
      {[39, 154].map((x) => (
        <Box key={x} at={[x, 79]} size={[107, 44]} radius={22} tone="on-night" isFaint />
      ))}
    </>
  );
}

export function IconMenuPicture() {
  const { t } = useTranslator();
  return (
    <At at={[70, 10]}>
      <Box at={[0, 0]} size={[160, 78]} />
      <Badge at={[12, 11]} name="camera" size={24} />
      <Words at={[44, 27]} text={t("widgets.camera")} />
      <Badge at={[12, 43]} name="plus" size={24} />
      <Words at={[44, 59]} text={t("draft.heading")} />
      <Badge at={[59, 88]} name="logo" size={42} />
    </At>
  );
}

export const SharePicture = () => (
  <At at={[45, 16]}>
    <Box at={[0, 0]} size={[210, 118]} radius={20} />
    <Box at={[16, 18]} size={[120, 7]} radius={3.5} tone="muted" isFaint />
    <Box at={[16, 31]} size={[76, 7]} radius={3.5} tone="muted" isFaint />
    {[16, 110, 157].map((x) => (
      <Box key={x} at={[x, 52]} size={[37, 37]} radius={9} tone="muted" isFaint />
    ))}
    <Badge at={[63, 52]} name="logo" size={37} />
    <Words at={[81.5, 104]} text="Shuttertick" size={10} isCentred />
  </At>
);

export function SiriPicture() {
  const { t } = useTranslator();
  return (
    <>
      <Box at={[45, 24]} size={[210, 42]} radius={21} />
      <Words at={[150, 49]} text={t("widgets.example.spoken")} size={12} isCentred />
      <Badge at={[126, 80]} name="voice" size={48} />
    </>
  );
}
