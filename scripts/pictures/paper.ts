/** A sheet that lies on a table. */
export const paper = (style: string, content: string) =>
  `<div style="height:100%;display:grid;place-items:center;background:radial-gradient(circle at 35% 25%,#a58f78,#7c6853)">
    <div style="box-sizing:border-box;color:#26221f;background:#fbfaf6;box-shadow:0 14px 36px #0006;${style}">${content}</div>
  </div>`;
