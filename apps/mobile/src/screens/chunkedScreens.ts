// The screens that use React Hook Form or libphonenumber. Routes import them from `lazyScreens`.
export { AnnounceTournamentScreen } from "./AnnounceTournamentScreen";
export { EditGameScreen } from "./EditGameScreen";
export { EditTournamentScreen } from "./EditTournamentScreen";
export { ImportSeasonScreen } from "./ImportSeasonScreen";
export { PostGameScreen } from "./PostGameScreen";
export { TournamentDetailScreen } from "./TournamentDetailScreen";
