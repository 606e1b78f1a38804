// A phone's app has its strings with it.
import '../locales';
