track: ielts
level: C2
title: Fine distinctions
description: Measurement, merit and the limits of maps
cover: course-ielts-c2
order: 6
lessons: [the-trouble-with-targets, luck-and-merit, every-map-tells-a-lie]
