import { launchOnPhone } from "./launch";

launchOnPhone(process.env.EXPO_PUBLIC_MEDIA_URL);
