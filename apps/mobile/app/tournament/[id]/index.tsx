import { useLocalSearchParams } from "expo-router";

import { TournamentDetailScreen } from "@/screens/lazyScreens";

export default function TournamentDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TournamentDetailScreen tournamentId={id} />;
}
