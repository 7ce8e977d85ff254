track: grammar
level: C1
title: Emphasis and style
description: Inversion, cleft sentences and participles
cover: course-grammar-c1
order: 5
lessons: [never-again-in-a-tent, what-the-chess-player-wanted, locked-out-on-the-balcony]
