import { Avatar } from "@/components/ui";

import { RangeRings } from "./RangeRings";
import { SceneElement } from "./SceneElement";
import { ScenePin } from "./ScenePin";

const PLAYERS = [
  { name: "Camille", left: 30, top: 64 },
  { name: "Marius", left: 246, top: 84 },
  { name: "Karim", left: 84, top: 256 }
];

export function PostScene() {
  return (
    <>
      <RangeRings radii={[82, 136]} />
      <SceneElement left={122} top={122} entranceIndex={0}>
        <ScenePin size={96} content="add" />
      </SceneElement>
      {PLAYERS.map(({ name, ...position }, index) => (
        <SceneElement key={name} {...position} entranceIndex={index + 2}>
          <Avatar name={name} size={62} />
        </SceneElement>
      ))}
      <SceneElement left={240} top={232} entranceIndex={5}>
        <ScenePin size={54} content="notifications" isTournament />
      </SceneElement>
    </>
  );
}
