/** Nouns whose singular needs a determiner. A missing article is reported only for these and for people. */
export const COUNT_ONLY_NOUNS = `accident account actor address adult advantage afternoon airplane airport
  album amount animal answer apartment apple appointment approach area argument arm article artist aspect
  atmosphere attempt attitude author baby backpack bag bakery balcony ball banana band bank bar basket
  bathroom beach bedroom beginning bench bicycle bike bill bird birthday blanket blog boat book bookstore
  bottle bowl box boy boyfriend break bridge brother budget building burger bus button cafeteria camera
  candle car card career carpet castle cat center centre century chair chart chef child cigarette city
  classroom clinic clock club coat coin colleague community computer concert conclusion conference
  consequence contract corner country countryside couple course cousin cow cup customer daughter day
  deadline decision degree dentist desk device diary dictionary diet difference disadvantage discount dish
  doctor document dog doll dollar door dream dress driver egg elephant elevator end engine engineer
  environment essay evening event exam example excuse eye fact factor factory farm farmer feature festival
  fever field film flat flight floor flower forest fridge friend future gadget game garden gift girl
  girlfriend goal government graph group guest guy gym habit haircut hamburger hat headache hill hobby
  holiday horse hospital hotel hour house husband idea internet interview island issue jacket job journey
  key kid kitchen kitten knife lake lamp laptop lawyer leg lesson letter library lifestyle list lot machine
  magazine majority mall manager map market meal meeting member menu message method middle minute mirror
  mistake moment month mood moon morning motorbike motorcycle mountain movie museum name nap necklace
  neighbor neighborhood neighbour newspaper notebook novel number nurse ocean office opinion option owner
  page pair park partner party passport password pen pencil pet phone photo photograph picnic picture piece
  place plan plane planet plate player poem point pool position present presentation price problem process
  product program programme project proportion puppy purpose question rabbit reason recipe relationship
  report reservation restaurant result ring river road role room roommate routine rule salary sandwich scarf
  schedule scholarship scooter screen seat secret sentence ship shirt shop shower side singer sister
  situation skirt sky smile snack sofa solution son song source spoon stadium statement station step
  stomachache store storm story stranger street student subject suitcase sun supermarket sweater system
  t-shirt table task taxi teacher team temple tendency tent test thing ticket toilet tool toothache topic
  tour tourist towel toy train tree trend trip truck type umbrella uniform vegetable video view village visa
  walk wallet watch way website wedding week weekend wife window woman word worker world year zoo`;
