import { coreFor } from "@apps/mobile/src/launch/coreFor";

import { devPorts } from "../devPorts";
import { Action, Actions, Section } from "../panel/controls";
import { useCameraState } from "../phone/devCamera";
import { addManyTasks } from "./manyTasks";
import { SAMPLE_PHOTOS, type SamplePhoto, samplePhotoUrl } from "./samplePhotos";
import { addSampleTasks, storeSample } from "./sampleTasks";

async function addMany(count: number): Promise<void> {
  const core = await coreFor(devPorts);
  const photos = await Promise.all(
    (["water-bill", "rent-note", "plant"] as const).map((name) => storeSample(core, name)),
  );
  await core.store.write((tx) => addManyTasks(tx, count, photos));
}

export function SampleControls() {
  const { sample } = useCameraState();
  return (
    <Section title="Samples">
      <p>Choose a photo to lay in front of the camera. With none, it is this computer’s camera.</p>
      <Actions>
        {(Object.keys(SAMPLE_PHOTOS) as SamplePhoto[]).map((name) => (
          <button
            key={name}
            type="button"
            className="sample"
            aria-pressed={name === sample}
            onClick={() => useCameraState.setState({ sample: name === sample ? null : name })}
          >
            <img src={samplePhotoUrl(name)} alt={SAMPLE_PHOTOS[name]} width={64} height={85} />
          </button>
        ))}
      </Actions>
      <Actions>
        <Action
          label="Add sample tasks"
          run={async () => addSampleTasks(await coreFor(devPorts))}
        />
        {[100, 10_000, 100_000].map((count) => (
          <Action
            key={count}
            label={`Add ${count.toLocaleString("en")} tasks`}
            run={() => addMany(count)}
          />
        ))}
      </Actions>
    </Section>
  );
}
