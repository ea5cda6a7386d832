import { Boule } from "@/components/ui";

import { Jack } from "./Jack";
import { SceneElement } from "./SceneElement";
import { ScenePin } from "./ScenePin";

export function GamesScene() {
  return (
    <>
      <SceneElement left={44} top={22} entranceIndex={1}>
        <ScenePin size={54} content={3} />
      </SceneElement>
      <SceneElement left={218} top={66} entranceIndex={2}>
        <ScenePin size={72} content={1} />
      </SceneElement>
      <SceneElement left={34} top={178}>
        <Boule size={142} />
      </SceneElement>
      <SceneElement left={206} top={228}>
        <Boule size={94} />
      </SceneElement>
      <SceneElement left={172} top={306}>
        <Jack size={30} />
      </SceneElement>
    </>
  );
}
