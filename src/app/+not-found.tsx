import { NotFoundScreen } from "@/features/failures/not-found-screen";

export default NotFoundScreen;
