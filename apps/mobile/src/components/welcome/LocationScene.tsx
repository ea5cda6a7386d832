import { RangeRings } from "./RangeRings";
import { SceneElement } from "./SceneElement";
import { ScenePin } from "./ScenePin";

export function LocationScene() {
  return (
    <>
      <RangeRings radii={[70, 114, 158]} />
      <SceneElement left={130} top={130} entranceIndex={0}>
        <ScenePin size={80} content="navigate" />
      </SceneElement>
      <SceneElement left={52} top={70} entranceIndex={2}>
        <ScenePin size={52} content={2} />
      </SceneElement>
      <SceneElement left={240} top={84} entranceIndex={3}>
        <ScenePin size={52} content="trophy" isTournament />
      </SceneElement>
      <SceneElement left={206} top={238} entranceIndex={4}>
        <ScenePin size={52} content={1} />
      </SceneElement>
    </>
  );
}
