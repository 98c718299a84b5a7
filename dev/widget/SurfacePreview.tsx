import "./surfaces.css";

import type { WidgetFace, WidgetRow } from "@packages/domain/widget/snapshot";

import { openLink } from "../incoming/devIncoming";
import { devWidgets } from "./devWidgets";

type Props = { name: string; kind: "home" | "lock" | "live" | "watch"; face: WidgetFace };

const MAX_ROWS = { home: 5, lock: 1, live: 3, watch: 5 };

function Row({ row, kind }: { row: WidgetRow; kind: Props["kind"] }) {
  function tick() {
    if (kind === "watch") return devWidgets.tick(row, "watch");
    return row.proofLink ? openLink(row.proofLink) : devWidgets.tick(row);
  }
  return (
    <li>
      {kind !== "lock" && (
        <button type="button" className="surface-tick" aria-label={row.tickLabel} onClick={tick} />
      )}
      {kind === "home" || kind === "live" ? (
        <button type="button" className="surface-title" onClick={() => openLink(row.link)}>
          {row.title}
        </button>
      ) : (
        <span className="surface-title">{row.title}</span>
      )}{" "}
      <small data-late={row.isLate}>{row.detail}</small>
    </li>
  );
}

export const SurfacePreview = ({ name, kind, face }: Props) => (
  <figure aria-label={name}>
    <figcaption>{name}</figcaption>
    <div className={`surface surface-${kind}`}>
      <div className="surface-heading">
        {kind !== "lock" && <b>{face.labels.heading}</b>}
        <span>{face.count.summary}</span>
        {kind !== "watch" && (
          <button type="button" onClick={() => openLink("shuttertick://capture")}>
            {face.labels.camera}
          </button>
        )}
      </div>
      <ul>
        {face.rows.slice(0, MAX_ROWS[kind]).map((row) => (
          <Row key={row.taskId} row={row} kind={kind} />
        ))}
      </ul>
      {face.rows.length === 0 && <small>{face.emptyText}</small>}
    </div>
  </figure>
);
