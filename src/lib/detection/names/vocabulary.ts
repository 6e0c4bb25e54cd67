function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Everyday words of screens and chats that the dictionary lacks. */
export const INTERFACE_WORDS = createWordSet(`
  admin alt android api app async auth auto autofill avatar backend beta bio blog
  bluetooth bot btw cancel cardio changelog checkout cmd config ctrl dashboard
  demo desktop dev docs download email emoji esc faq favs feat filename frontend
  fwd fyi gif haha hashtag hmm http https idk inbox info init ios ipad iphone ipsum
  json lol login logout lorem maps meetup menu misc mod nope offline okay omg
  online oops param pic playlist pls plugin podcast popup prev pro promo qty readme
  repo sans screenshot selfie serif setup signup spam sync tech thx todo
  unread upload url username util vegan via webcam website widget wifi wiki yay
  yeah yep yup`);

/** Lists hold some of these as names, but on a screen they hardly ever are. */
export const STOP_WORDS = createWordSet(`
  a about add after all also am an and any are as ask at be been but by call can
  cc could dear did do does dr edit for from get go got had has have he hello her
  here hey hi him his home how i if in is it its just let me meet miss more mr mrs
  ms my new no not now of oh ok on one only or our out please pm prof re reply
  search see sent she so tell thank thanks that the their them then there these
  they this to today too up us was we welcome were what when where which who why
  with would yes yesterday you your
  address attn bye cheers congrats hallo hiya hola iban name`);

export const NAME_PARTICLES = createWordSet(`
  af al ben bin bint binti da dal das de degli del della den der di do dos du e el
  ibn la las le los ter van von y zu`);

export const CONTACT_LABELS = createWordSet('cell mobile office old work');

/** A capitalised phrase that ends in one of these is a place, a firm or a thing. */
export const NON_PERSON_SUFFIXES = createWordSet(`
  academy agency air airlines airport airways app arena ave avenue bakery bank bar
  bay beach bistro bot bridge building cafe capital center centre church cinema
  city clinic cloud club co coffee college company corp county deli dental edition
  energy express falls festival fitness foods foundation fund gallery garden
  gardens gmbh grill group gym hall harbor harbour health hospital hotel house
  inc inn institute insurance island kitchen lab labs lake library llc ltd mall
  market media mini mobile motors museum music network news office palace park pay
  pharmacy pizza plan plaza plus press pro radio restaurant river road room school
  services shop shopping square st stadium station store street studio studios
  support systems team theater theatre tower town travel university valley`);

/** Household names that the generated brand list lacks. */
export const EXTRA_BRANDS = createWordSet(`
  adobe alexa amazon amex canva chatgpt chrome cortana costco disney gnome hulu
  kindle linkedin microsoft nintendo onedrive openai oracle outlook photoshop
  powerpoint salesforce siri skype slack twitter walgreens walmart xbox yahoo`);

export const PLACE_PREFIXES = createWordSet(`
  cafe cape east fort hotel lake las los mount mt new north port saint san santa
  sao south st west`);
