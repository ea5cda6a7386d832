import { useLocalSearchParams } from "expo-router";

import { GameDetailScreen } from "@/screens/GameDetailScreen";

export default function GameDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GameDetailScreen gameId={id} />;
}
