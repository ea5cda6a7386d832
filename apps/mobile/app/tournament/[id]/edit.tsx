export { EditTournamentScreen as default } from "@/screens/EditTournamentScreen";
