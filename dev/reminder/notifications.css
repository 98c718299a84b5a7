.notification-banner {
  position: absolute;
  inset: 20px 8px auto;
  z-index: 5;
  filter: drop-shadow(0 8px 20px rgb(0 0 0 / 0.3));
}
.notification {
  overflow: hidden;
  border: 1px solid var(--bench-line);
  border-radius: 16px;
  background: var(--bench-card);
}
.notification button {
  flex: auto;
  padding: 12px 14px;
  border: 0;
}
.notification > button {
  display: grid;
  width: 100%;
  overflow-wrap: anywhere;
  text-align: left;
}
.notification > div {
  display: flex;
  border-top: 1px solid var(--bench-line);
}
.notification small {
  color: var(--bench-muted);
  font-size: 12px;
}
.notification strong {
  font:
    16px Outfit_600SemiBold,
    sans-serif;
}
.pending-notifications {
  max-height: 200px;
  overflow-y: auto;
}
.pending-notifications time {
  color: var(--bench-muted);
  font-variant-numeric: tabular-nums;
}
