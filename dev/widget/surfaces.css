.surface {
  margin-top: 4px;
  padding: 12px 14px;
  border-radius: 20px;
  background: light-dark(#f5f5f4, #0c0a09);
  color: light-dark(#1c1917, #fafaf9);
}
.surface-lock,
.surface-live,
.surface-watch {
  color-scheme: dark;
}
.surface-heading,
.surface li {
  display: flex;
  align-items: center;
  gap: 0 8px;
  min-height: 30px;
}
.surface-heading span {
  flex: 1;
  color: light-dark(#b45309, #fbbf24);
}
.surface .surface-heading button {
  border: 0;
  border-radius: 15px;
  background: #f59e0b;
  color: #1c1917;
}
.surface .surface-tick {
  flex: none;
  width: 24px;
  height: 24px;
  padding: 0;
  border: 2px solid #78716c;
  border-radius: 50%;
  background: none;
}
.surface .surface-title {
  flex: 1;
  overflow: hidden;
  padding: 2px 0;
  border: 0;
  background: none;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.surface small {
  color: light-dark(#57534e, #d6d3d1);
  font-size: 12px;
}
.surface small[data-late="true"] {
  color: light-dark(#b91c1c, #fca5a5);
}
.surface-watch {
  width: 200px;
  min-height: 160px;
  border-radius: 32px;
}
.surface.surface-watch li {
  flex-wrap: wrap;
}
.surface.surface-watch li small {
  width: 100%;
  margin: -4px 0 4px 32px;
}
