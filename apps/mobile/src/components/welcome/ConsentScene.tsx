import { Boule } from "@/components/ui";

import { Jack } from "./Jack";
import { SceneElement } from "./SceneElement";
import { ScenePin } from "./ScenePin";

export function ConsentScene() {
  return (
    <>
      <SceneElement left={128} top={36} entranceIndex={0}>
        <ScenePin size={176} content="megaphone" />
      </SceneElement>
      <SceneElement left={26} top={158}>
        <Boule size={156} />
      </SceneElement>
      <SceneElement left={206} top={278}>
        <Jack size={36} />
      </SceneElement>
    </>
  );
}
