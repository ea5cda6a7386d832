export { BlockedPlayersScreen as default } from "@/screens/BlockedPlayersScreen";
