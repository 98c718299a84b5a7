import { Choice, Section } from "../panel/controls";
import { SPEECH_ENGINES, useSpeechState } from "./devTranscriber";

export function MemoControls() {
  const { words, engine } = useSpeechState();
  return (
    <Section title="Voice memos">
      <label>
        <span>Words heard</span>
        <input
          value={words}
          placeholder="None: unavailable"
          onChange={(event) => useSpeechState.setState({ words: event.target.value })}
        />
      </label>
      <Choice
        label="Speech engine"
        value={engine}
        options={SPEECH_ENGINES}
        onChange={(next) => useSpeechState.setState({ engine: next })}
      />
    </Section>
  );
}
