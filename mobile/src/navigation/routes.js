// Every screen behind a sign-in, by its address. openRoutes.js has the few before it.
// Each is behind a function, so that on the web its code runs only when it is first opened.
import { BookingScreen } from '../screens/bookings/BookingScreen';
import { CalendarScreen } from '../screens/bookings/calendar/CalendarScreen';
import { NewBookingScreen } from '../screens/bookings/calendar/NewBookingScreen';
import { MyBookingsScreen } from '../screens/bookings/MyBookingsScreen';
import { ExperiencesScreen, SpaScreen } from '../screens/bookings/ResourceLists';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { RecordListScreen } from '../screens/catalogue/RecordListScreen';
import { RecordScreen } from '../screens/catalogue/RecordScreen';
import { ReviewListScreen } from '../screens/catalogue/review/ReviewListScreen';
import { ReviewScreen } from '../screens/catalogue/review/ReviewScreen';
import { ChargesScreen } from '../screens/charges/ChargesScreen';
import { RoomChargesScreen } from '../screens/charges/RoomChargesScreen';
import { StatementScreen } from '../screens/charges/StatementScreen';
import { NeedsScreen } from '../screens/dietary/NeedsScreen';
import { PartyScreen } from '../screens/dietary/PartyScreen';
import { GuestNeedsScreen } from '../screens/dietary/staff/GuestNeedsScreen';
import { NeedsListScreen } from '../screens/dietary/staff/NeedsListScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { NewMessageScreen } from '../screens/inbox/NewMessageScreen';
import { MessageGuestScreen, StaffThreadScreen } from '../screens/inbox/StaffThreadScreen';
import { ThreadScreen } from '../screens/inbox/ThreadScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { SavedRepliesScreen } from '../screens/messages/SavedRepliesScreen';
import { AnnouncementScreen } from '../screens/notices/AnnouncementScreen';
import { BoardScreen } from '../screens/orders/board/BoardScreen';
import { CartScreen } from '../screens/orders/cart/CartScreen';
import { ScanScreen } from '../screens/orders/cart/ScanScreen';
import { MenuScreen } from '../screens/orders/menu/MenuScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { NewOrderScreen } from '../screens/orders/staff/NewOrderScreen';
import {
  StaffCartScreen,
  StaffMenuScreen,
  StaffSpotScreen,
} from '../screens/orders/staff/screensForGuest';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { RestockScreen } from '../screens/requests/RestockScreen';
import { SpecialRequestScreen } from '../screens/requests/SpecialRequestScreen';
import { HomeScreen } from '../screens/shell/home/HomeScreen';
import { ContactScreen } from '../screens/shell/profile/ContactScreen';
import { ProfileScreen } from '../screens/shell/profile/ProfileScreen';
import { StaffHomeScreen } from '../screens/shell/staffHome/StaffHomeScreen';
import { AccountScreen } from '../screens/signIn/AccountScreen';
import { DeskScreen } from '../screens/stays/DeskScreen';
import { EditStayScreen } from '../screens/stays/EditStayScreen';
import { GuestScreen } from '../screens/stays/GuestScreen';
import { NewStayScreen } from '../screens/stays/NewStayScreen';
import { StayScreen } from '../screens/stays/StayScreen';
import { RoomBoardScreen } from '../screens/villas/RoomBoardScreen';

export const TAB_ROUTES = {
  '/home': () => HomeScreen,
  '/order': () => MenuScreen,
  '/messages': () => MessagesScreen,
  '/bookings': () => MyBookingsScreen,
  '/profile': () => ProfileScreen,
};

export const GUEST_ROUTES = {
  '/book/:id': () => BookingScreen,
  '/cart': () => CartScreen,
  '/charges': () => ChargesScreen,
  '/contact': () => ContactScreen,
  '/dietary': () => PartyScreen,
  '/dietary/:guestId': () => NeedsScreen,
  '/experiences': () => ExperiencesScreen,
  '/guide': () => GuideScreen,
  '/orders': () => OrdersScreen,
  '/orders/:id': () => OrderScreen,
  '/restock': () => RestockScreen,
  '/scan': () => ScanScreen,
  '/spa': () => SpaScreen,
  '/special-request': () => SpecialRequestScreen,
  '/thread/:department': () => ThreadScreen,
};

export const STAFF_ROUTES = {
  '/staff': () => StaffHomeScreen,
  '/staff/account': () => AccountScreen,
  '/staff/admin': () => CatalogueScreen,
  '/staff/admin/:kind': () => RecordListScreen,
  '/staff/admin/:kind/:id': () => RecordScreen,
  '/staff/allergens': () => ReviewListScreen,
  '/staff/allergens/:itemId': () => ReviewScreen,
  '/staff/announcement': () => AnnouncementScreen,
  '/staff/board': () => BoardScreen,
  '/staff/book': () => NewBookingScreen,
  '/staff/calendar': () => CalendarScreen,
  '/staff/charges': () => RoomChargesScreen,
  '/staff/charges/:id': () => StatementScreen,
  '/staff/report': () => ReportScreen,
  '/staff/desk': () => DeskScreen,
  '/staff/desk/:id': () => StayScreen,
  '/staff/desk/:id/edit': () => EditStayScreen,
  '/staff/desk/:id/guest': () => GuestScreen,
  '/staff/desk/new': () => NewStayScreen,
  '/staff/import': () => ImportScreen,
  '/staff/inbox': () => InboxScreen,
  '/staff/message': () => NewMessageScreen,
  '/staff/message/:guestId': () => MessageGuestScreen,
  '/staff/needs': () => NeedsListScreen,
  '/staff/needs/:guestId': () => GuestNeedsScreen,
  '/staff/order': () => NewOrderScreen,
  '/staff/order/:guestId': () => StaffMenuScreen,
  '/staff/order/:guestId/cart': () => StaffCartScreen,
  '/staff/order/:guestId/spot': () => StaffSpotScreen,
  '/staff/replies': () => SavedRepliesScreen,
  '/staff/rooms': () => RoomBoardScreen,
  '/staff/thread/:id': () => StaffThreadScreen,
};
