track: grammar
level: A1
title: Here and now
description: There is, I am doing, I can
cover: course-grammar-a1
order: 1
lessons: [a-very-small-apartment, im-almost-there, grandpa-and-the-phone]
