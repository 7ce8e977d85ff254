track: grammar
level: B1
title: Time and consequence
description: Experiences, conditions and interruptions
cover: course-grammar-b1
order: 3
lessons: [the-well-traveled-hat, if-we-get-a-dog, when-the-lights-went-out]
